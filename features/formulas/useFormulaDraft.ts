import { isDeepEqual, isMistake, showFormula, type Mistake, type ValueType } from '@rowlark/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fillersOf,
  findOffers,
  formulaOf,
  recognizeOffer,
  referencesOf,
  resultTypeOf,
  type Fillers,
  type Offer,
  type References,
  type Trial,
  type Workbench,
} from '../../services/formulas';

interface Draft {
  text: string;
  offers: Offer[];
  /** Undefined once the text is the user's own. */
  chosen: Offer | undefined;
}

interface FormulaDraft extends Draft {
  references: References;
  fillers: Fillers;
  trial: Trial | Mistake;
  isChanged: boolean;
  type(text: string): void;
  /** `changed` takes the offer's place in the list. */
  choose(offer: Offer, changed?: Offer): void;
}

function openDraft(workbench: Workbench, fillers: Fillers): Draft {
  const text = showFormula(workbench.property.formula ?? '', workbench.catalog);
  const chosen = recognizeOffer(text, fillers);
  const others = findOffers(workbench, fillers).filter((offer) => formulaOf(offer) !== text);
  return { text, chosen, offers: chosen ? [chosen, ...others] : others };
}

/** The property's type, if it was chosen rather than suggested by its formula. */
function chosenTypeOf({ property, tryOut }: Workbench): ValueType | undefined {
  const { type, format = null, formula } = property;
  if (!formula) return format ? { type, format } : undefined;
  const trial = tryOut(formula);
  return !isMistake(trial) && isDeepEqual(trial.type, { type, format }) ? undefined : { type, format };
}

export function useFormulaDraft(workbench: Workbench): FormulaDraft {
  const { t } = useTranslation();
  const references = useMemo(() => referencesOf(workbench), [workbench]);
  const fillers = useMemo(() => fillersOf(references, t), [references, t]);
  const [opened] = useState(() => openDraft(workbench, fillers));
  const [chosenType] = useState(() => chosenTypeOf(workbench));
  const [draft, setDraft] = useState(opened);
  const { text, chosen, offers } = draft;
  const isChanged = text !== opened.text;
  const trial = useMemo(
    () => workbench.tryOut(text, chosen && isChanged ? resultTypeOf(chosen) : chosenType),
    [workbench, text, chosen, isChanged, chosenType],
  );
  return {
    ...draft,
    references,
    fillers,
    trial,
    isChanged,
    type: (typed) => setDraft({ offers, text: typed, chosen: undefined }),
    choose: (offer, changed = offer) =>
      setDraft({
        offers: offers.map((one) => (one === offer ? changed : one)),
        text: formulaOf(changed),
        chosen: changed,
      }),
  };
}
