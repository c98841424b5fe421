import type { ReactNode } from 'react';
import { View } from 'react-native';

import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import Text from '@/components/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ErrorCode } from '@/types/models';

type Props = {
  tone: 'warning' | 'error';
  title: string;
  detail: string;
  errorCode: ErrorCode | null;
  /** The buttons. */
  children: ReactNode;
};

export default function FailedItemCard({ tone, title, detail, errorCode, children }: Props) {
  const { getCodeMessage } = useErrorMessage();

  return (
    <Card tone={tone}>
      <View accessible>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
        {errorCode && (
          <Text variant="label" color={tone}>
            {getCodeMessage(errorCode)}
          </Text>
        )}
      </View>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}
