import { valueKindOf, type ValueKind, type ValueType } from '@rowlark/core';
import type { ComponentType } from 'react';
import { mediaCell } from './cells/mediaCell';
import { OptionsCell } from './cells/OptionsCell';
import { StarsCell } from './cells/StarsCell';
import { Stepper } from './cells/Stepper';
import { TextCell } from './cells/TextCell';
import { TickBox, TickCell } from './cells/Tick';
import { addressField } from './editors/addressField';
import { DateField } from './editors/DateField';
import { DurationField } from './editors/DurationField';
import { LinkField } from './editors/LinkField';
import { mediaField } from './editors/mediaField';
import { NumberField } from './editors/NumberField';
import { OptionsField } from './editors/OptionsField';
import { RatingField } from './editors/RatingField';
import { TickField } from './editors/TickField';
import { WordsField } from './editors/WordsField';
import type { CellProps, ControlProps, EditorProps } from './props';

export interface FieldKind {
  Editor: ComponentType<EditorProps>;
  Cell: ComponentType<CellProps>;
  /** Changes the value where it is shown, with no form. */
  Control?: ComponentType<ControlProps>;
  /** A form moves on to a field that is typed or chosen, and passes over one that is aside. */
  entry: 'typed' | 'chosen' | 'aside';
  /** An object opens with it at the top. */
  isCover?: boolean;
}

const typedIn = (Editor: FieldKind['Editor']): FieldKind => ({ Editor, Cell: TextCell, entry: 'typed' });

/** How each type and format is entered and drawn. */
const FIELD_KINDS: Record<ValueKind, FieldKind> = {
  integer: typedIn(NumberField),
  double: typedIn(NumberField),
  string: typedIn(WordsField),
  date: typedIn(DateField),
  text: typedIn(WordsField),
  picture: { Editor: mediaField('picture'), Cell: mediaCell('picture'), entry: 'aside', isCover: true },
  movie: { Editor: mediaField('movie'), Cell: mediaCell('movie'), entry: 'aside' },

  yesNo: { Editor: TickField, Cell: TickCell, Control: TickBox, entry: 'aside' },
  choice: { Editor: OptionsField, Cell: OptionsCell, entry: 'chosen' },
  tags: { Editor: OptionsField, Cell: OptionsCell, entry: 'chosen' },
  rating: { Editor: RatingField, Cell: StarsCell, entry: 'chosen' },
  count: { ...typedIn(NumberField), Control: Stepper },
  money: typedIn(NumberField),
  percent: typedIn(NumberField),
  unit: typedIn(NumberField),
  duration: typedIn(DurationField),
  web: typedIn(addressField('url', 'open-outline')),
  phone: typedIn(addressField('tel', 'call-outline')),
  email: typedIn(addressField('email', 'mail-outline')),
  link: { Editor: LinkField, Cell: TextCell, entry: 'chosen' },
};

export function fieldKindOf(property: ValueType): FieldKind {
  return FIELD_KINDS[valueKindOf(property)];
}
