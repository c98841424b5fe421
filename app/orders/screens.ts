import PhotoViewerScreen from '@/app/photos/PhotoViewerScreen';
import AddProgressScreen from '@/app/progress/AddProgressScreen';
import type { Screens } from '@/types/routes';
import type { OrderRoutes } from '@/types/routes/orders';

import EditOrderScreen from './EditOrderScreen';
import NewOrderScreen from './NewOrderScreen';
import OrderDetailScreen from './OrderDetailScreen';

export const orderScreens: Screens<OrderRoutes> = {
  OrderDetail: OrderDetailScreen,
  NewOrder: NewOrderScreen,
  EditOrder: EditOrderScreen,
  AddProgress: AddProgressScreen,
  PhotoViewer: PhotoViewerScreen,
};
