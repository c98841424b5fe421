import type en from '@/locales/en/progress';

export default {} satisfies typeof en;
