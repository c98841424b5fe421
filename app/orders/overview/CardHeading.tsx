import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SplitRow from '@/app/orders/SplitRow';
import Button from '@/components/Button';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';

type Props = { title: string; editLabel: string; onEdit?: () => void };

export default function CardHeading({ title, editLabel, onEdit }: Props) {
  const { t } = useTranslation();

  return (
    <SplitRow>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {onEdit && (
        <Button
          variant="text"
          label={t('common.edit')}
          aria-label={editLabel}
          onPress={onEdit}
          style={styles.editButton}
        />
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ editButton: { marginVertical: -spacing.md } });
