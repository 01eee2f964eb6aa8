/** A name as lower-case words: "data.lastUpdated_at" gives "last updated at". */
export function wordsOf(name: string): string {
  return name
    .slice(-100)
    .replace(/^\S*\.(?=\w)/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_.#:-]+/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * What banks and reading sites call the same thing. A file's columns have no formats yet, and a format could not tell
 * a statement's amount from its balance anyway. Each pattern has to match a whole name.
 */
const NAMES = {
  date: /^(?:(?:transaction |posting |booking )?date|datum|buchung(?:stag|sdatum)?)$/,
  amount: /^(?:(?:transaction )?amount|betrag|umsatz|montant|importe|bedrag)$/,
  debit:
    /^(?:amount )?(?:debe|d[eé]b[ie]ts?|withdrawals?|(?:money|paid) out|outflow|soll|belastung|ausgang|cargos?|uscite)(?: am(?:oun)?t| euros?| eur| chf)?$/,
  credit:
    /^(?:amount )?(?:haber|cr[eé]dit|deposits?|(?:money|paid) in|inflow|haben|gutschrift|eingang|abonos?|entrate)(?: am(?:oun)?t| euros?| eur| chf)?$/,
  payee:
    /^(?:payee|merchant|counterparty|(?:auftraggeber ?\/ ?|zahlungs)?empfänger(?:\*in)?|beg(?:ü|ue)nstigter.*)$/,
  category: /^(?:category|kategorie|cat[eé]gorie|categoría)$/,
  author: /^(?:authors?|primary author)$/,
  pages: /^(?:(?:number of |num )?pages|page count)$/,
  rating: /^(?:my |your |star )?rating$/,
  read: /^(?:(?:last )?date )?read$/,
  cover: /^cover(?: image)?(?: url)?$/,
};

export type Meaning = keyof typeof NAMES;

const MEANINGS = Object.keys(NAMES) as Meaning[];

/** What a well-known column or property holds. A unit in brackets, as in "Betrag (€)", makes no difference. */
export function meaningOf(name: string): Meaning | undefined {
  const words = wordsOf(name).replace(/ ?\([^()]*\)$/, '');
  return MEANINGS.find((meaning) => NAMES[meaning].test(words));
}
