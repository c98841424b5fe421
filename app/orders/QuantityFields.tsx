import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import FormTextField from '@/components/FormTextField';
import { spacing } from '@/constants/theme';
import { UNIT_SYMBOLS } from '@/hooks/useOrderFormat';

type QuantityField<Values extends FieldValues> = { name: FieldPath<Values>; label: string };

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  volume: QuantityField<Values>;
  area: QuantityField<Values>;
};

const MIN_FIELD_WIDTH = 130;

/** The volume and area fields side by side, or stacked when the text is large. */
export default function QuantityFields<Values extends FieldValues, Output>({
  control,
  volume,
  area,
}: Props<Values, Output>) {
  const { fontScale } = useWindowDimensions();
  const fieldProps = {
    control,
    inputMode: 'decimal',
    style: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale },
  } as const;

  return (
    <View style={styles.row}>
      <FormTextField {...fieldProps} {...volume} unit={UNIT_SYMBOLS.m3} />
      <FormTextField {...fieldProps} {...area} unit={UNIT_SYMBOLS.ha} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
