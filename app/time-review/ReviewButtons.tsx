import { useTranslation } from 'react-i18next';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import { useIsNarrow } from '@/hooks/useIsNarrow';

type Props = {
  /** The person or entry, for the accessible names. */
  subject: string;
  isWholeWeek?: boolean;
  disabled: boolean;
  onApprove: () => Promise<void>;
  onReturn: () => void;
};

export default function ReviewButtons({
  subject,
  isWholeWeek,
  disabled,
  onApprove,
  onReturn,
}: Props) {
  const { t } = useTranslation();
  // Without icons, an entry's two buttons fit side by side on a small phone.
  const hasIcons = !useIsNarrow() || isWholeWeek;
  const returnLabel = t('time.review.return');
  const approveLabel = t(isWholeWeek ? 'time.review.approveAll' : 'time.review.approve');
  const sharedProps = { grow: true, compact: !isWholeWeek, disabled };

  return (
    <ButtonRow>
      <Button
        label={returnLabel}
        aria-label={`${returnLabel}: ${subject}`}
        icon={hasIcons ? 'arrow-undo-outline' : undefined}
        variant={isWholeWeek ? 'secondary' : 'text'}
        onPress={onReturn}
        {...sharedProps}
      />
      <Button
        label={approveLabel}
        aria-label={`${approveLabel}: ${subject}`}
        icon={hasIcons ? 'checkmark' : undefined}
        variant={isWholeWeek ? 'primary' : 'secondary'}
        onPress={onApprove}
        {...sharedProps}
      />
    </ButtonRow>
  );
}
