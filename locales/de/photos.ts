import type en from '@/locales/en/photos';

export default {} satisfies typeof en;
