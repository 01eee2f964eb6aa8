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

function openDraft(text: string, workbench: Workbench, fillers: Fillers): Draft {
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

export function useFormulaDraft(
  workbench: Workbench,
  restored: string | undefined,
  onType: (text: string) => void,
): FormulaDraft {
  const { t } = useTranslation();
  const references = useMemo(() => referencesOf(workbench), [workbench]);
  const fillers = useMemo(() => fillersOf(references, t), [references, t]);
  const [opened] = useState(() => showFormula(workbench.property.formula ?? '', workbench.catalog));
  const [openedRecipe] = useState(() => recognizeOffer(opened, fillers)?.name);
  const [chosenType] = useState(() => chosenTypeOf(workbench));
  const [draft, setDraft] = useState(() => openDraft(restored ?? opened, workbench, fillers));
  const { text, chosen, offers } = draft;
  const isChanged = text !== opened;
  const trial = useMemo(() => {
    if (!chosen || !isChanged) return workbench.tryOut(text, chosenType);
    const suggested = workbench.tryOut(text, resultTypeOf(chosen));
    // A format that was chosen for this recipe, or before there was a formula, goes before a bare number.
    const isStillMeant = !opened || chosen.name === openedRecipe;
    return isStillMeant && chosenType && !isMistake(suggested) && !suggested.type.format
      ? workbench.tryOut(text, chosenType)
      : suggested;
  }, [workbench, text, chosen, isChanged, chosenType, opened, openedRecipe]);

  function change(changed: Draft): void {
    setDraft(changed);
    onType(changed.text);
  }

  return {
    ...draft,
    references,
    fillers,
    trial,
    isChanged,
    type: (typed) => change({ offers, text: typed, chosen: undefined }),
    choose: (offer, changed = offer) =>
      change({
        offers: offers.map((one) => (one === offer ? changed : one)),
        text: formulaOf(changed),
        chosen: changed,
      }),
  };
}
