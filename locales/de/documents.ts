import type en from '@/locales/en/documents';

export default {} satisfies typeof en;
