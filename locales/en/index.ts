import auth from './auth';
import chat from './chat';
import common from './common';
import dashboard from './dashboard';
import documents from './documents';
import errors from './errors';
import maps from './maps';
import orders from './orders';
import photos from './photos';
import profile from './profile';
import progress from './progress';
import sync from './sync';
import time from './time';

export default {
  auth,
  chat,
  common,
  dashboard,
  documents,
  errors,
  maps,
  orders,
  photos,
  profile,
  progress,
  sync,
  time,
};
