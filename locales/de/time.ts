import type en from '@/locales/en/time';

export default {} satisfies typeof en;
