import type en from '@/locales/en/auth';

export default {} satisfies typeof en;
