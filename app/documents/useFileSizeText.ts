import { scaleFileSize } from '@/domain/documents';
import { useFormat } from '@/hooks/useFormat';

/** `1.7 MB` */
export function useFileSizeText(sizeBytes: number): string {
  const { formatNumber } = useFormat();
  const { value, unit } = scaleFileSize(sizeBytes);
  return `${formatNumber(value)}\u00a0${unit}`;
}
