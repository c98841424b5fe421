import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonRow from '@/components/ButtonRow';
import Chip from '@/components/Chip';
import { getFrequentSpecies, suggestSpecies } from '@/domain/species';
import { useOrders } from '@/hooks/useOrders';

type Props = { input: string; onSelect: (species: string) => void };

const MAX_SUGGESTION_COUNT = 6;

/** Offers the species of the user's orders first, then the common ones, narrowed by `input`. */
export default function SpeciesSuggestions({ input, onSelect }: Props) {
  const { t } = useTranslation();
  const { orders } = useOrders();
  const knownSpecies = useMemo(() => {
    const commonSpecies = Object.values(t('orders.commonSpecies', { returnObjects: true }));
    return [...new Set([...getFrequentSpecies(orders ?? []), ...commonSpecies])];
  }, [orders, t]);

  const suggestions = suggestSpecies(knownSpecies, input).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <ButtonRow>
      {suggestions.map(({ name, text }) => (
        <Chip key={name} label={name} onPress={() => onSelect(text)} />
      ))}
    </ButtonRow>
  );
}
