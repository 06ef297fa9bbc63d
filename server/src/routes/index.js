import { accountRouter } from './accountRoutes.js';
import { adRouter } from './adRoutes.js';
import { articleRouter } from './articleRoutes.js';
import { authRouter } from './authRoutes.js';
import { bannerRouter } from './bannerRoutes.js';
import { billRouter } from './billRoutes.js';
import { bookingRouter } from './bookingRoutes.js';
import { businessRouter } from './businessRoutes.js';
import { channelRouter } from './channelRoutes.js';
import { chatRouter } from './chatRoutes.js';
import { eventRouter } from './eventRoutes.js';
import { favoriteRouter } from './favoriteRoutes.js';
import { galleryRouter } from './galleryRoutes.js';
import { homeRouter } from './homeRoutes.js';
import { listingRouter } from './listingRoutes.js';
import { mediaRouter } from './mediaRoutes.js';
import { meetRouter } from './meetRoutes.js';
import { moderationRouter } from './moderationRoutes.js';
import { notificationRouter } from './notificationRoutes.js';
import { peopleRouter } from './peopleRoutes.js';
import { placeRouter } from './placeRoutes.js';
import { postRouter } from './postRoutes.js';
import { reportRouter } from './reportRoutes.js';
import { systemRouter } from './systemRoutes.js';
import { taxiRouter } from './taxiRoutes.js';
import { ticketRouter } from './ticketRoutes.js';
import { tipRouter } from './tipRoutes.js';

// bannerRouter precedes adRouter, whose /ads/:id would match /ads/banners.
export const routers = [
  systemRouter,
  listingRouter,
  placeRouter,
  authRouter,
  accountRouter,
  mediaRouter,
  notificationRouter,
  favoriteRouter,
  tipRouter,
  homeRouter,
  businessRouter,
  bookingRouter,
  taxiRouter,
  moderationRouter,
  articleRouter,
  eventRouter,
  billRouter,
  channelRouter,
  bannerRouter,
  adRouter,
  ticketRouter,
  peopleRouter,
  postRouter,
  galleryRouter,
  meetRouter,
  chatRouter,
  reportRouter,
];
