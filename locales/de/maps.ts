import type en from '@/locales/en/maps';

export default {} satisfies typeof en;
