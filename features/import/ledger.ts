import {
  skippedLines,
  type LeftOutLines,
  type NewTarget,
  type ReadColumn,
  type ImportReading,
} from '../../services/importing';
import {
  writtenColumns,
  type KnownClass,
  type Match,
  type Recognition,
  type Verdict,
} from '../../services/importing/recognition';

export const NEW_CLASS: KnownClass = { properties: [], objects: [], deletedObjects: [] };

export const ROW_GROUPS = ['added', 'updated', 'known', 'deleted', 'doubtful', 'pastCap'] as const;

export type RowGroup = (typeof ROW_GROUPS)[number];

/** By line and object, so that an answer outlasts a sync or another choice, and never passes to another pair. */
export type Answers = ReadonlyMap<string, Verdict>;

/** A file, what the class holds of it, and what the user has said about that. */
export interface Review extends Recognition {
  reading: ImportReading;
  answers: Answers;
}

/** What becomes of each line of a file. Rows are given by their index, in file order. */
export interface Ledger {
  /** Every row is in exactly one. */
  groups: Record<RowGroup, number[]>;
  leftOut: LeftOutLines[];
  toAdd: number[];
  toUpdate: number[];
  unanswered: number[];
  /** The objects that are made for links, by the first row that needs them. */
  newTargets: Map<number, NewTarget[]>;
}

function answerKey({ reading, matches }: Review, row: number): string {
  return `${reading.table.lines[row]} ${matches.get(row)?.object.id}`;
}

export function isAnswered(review: Review, row: number): boolean {
  return review.answers.has(answerKey(review, row));
}

export function verdictOn(review: Review, row: number): Verdict | undefined {
  const match = review.matches.get(row);
  return match ? (review.answers.get(answerKey(review, row)) ?? match.suggested) : 'add';
}

export function withAnswer(review: Review, rows: readonly number[], verdict: Verdict): Answers {
  const answers = new Map(review.answers);
  for (const row of rows) answers.set(answerKey(review, row), verdict);
  return answers;
}

/** Counts the lines of several tables together. Its rows no longer say which table they are from. */
export function countTogether(ledgers: readonly Ledger[]): Pick<Ledger, 'groups' | 'leftOut'> {
  const groups = ROW_GROUPS.map((group) => [group, ledgers.flatMap((ledger) => ledger.groups[group])]);
  return { groups: Object.fromEntries(groups), leftOut: ledgers.flatMap(({ leftOut }) => leftOut) };
}

/** Until the import is saved, a doubtful row stays among the doubtful, where its answer can be changed. */
export function drawUpLedger(review: Review, { room, isSaved }: { room: number; isSaved: boolean }): Ledger {
  const ledger: Ledger = {
    groups: { added: [], updated: [], known: [], deleted: [], doubtful: [], pastCap: [] },
    leftOut: skippedLines(review.reading.table),
    toAdd: [],
    toUpdate: [],
    unanswered: [],
    newTargets: new Map(),
  };
  const { columns, newTargets } = review.reading;
  const links = columns.filter(({ link }) => link);
  const awaited = new Map(newTargets);
  let roomLeft = room;

  /** Takes the room for `count` objects and the new ones that the row links to. After one refusal there is none. */
  function takeRoom(row: number, written: readonly ReadColumn[], count: number): boolean {
    const targets = [...new Set(written.flatMap(({ values }) => awaited.get(values[row] ?? null) ?? []))];
    const fits = count + targets.length <= roomLeft;
    roomLeft = fits ? roomLeft - count - targets.length : 0;
    if (fits && targets.length > 0) {
      ledger.newTargets.set(row, targets);
      for (const { id } of targets) awaited.delete(id);
    }
    return fits;
  }

  function enter(row: number, match: Match | undefined): RowGroup {
    const verdict = verdictOn(review, row);
    if (!match || verdict === 'add') {
      if (!takeRoom(row, links, 1)) return 'pastCap';
      ledger.toAdd.push(row);
      return 'added';
    }
    const written = writtenColumns(match, verdict);
    if (written.length > 0) {
      if (!takeRoom(row, written, 0)) return 'pastCap';
      ledger.toUpdate.push(row);
      return 'updated';
    }
    if (verdict === undefined) ledger.unanswered.push(row);
    return match.standing === 'doubtful' && isAnswered(review, row) ? 'known' : match.standing;
  }

  for (let row = 0; row < review.reading.rowCount; row++) {
    const match = review.matches.get(row);
    const group = enter(row, match);
    const isOpen = !isSaved && match?.standing === 'doubtful' && group !== 'pastCap';
    ledger.groups[isOpen ? 'doubtful' : group].push(row);
  }
  return ledger;
}
