import type en from '@/locales/en/profile';

export default {} satisfies typeof en;
