import type en from '@/locales/en/orders';

export default {} satisfies typeof en;
