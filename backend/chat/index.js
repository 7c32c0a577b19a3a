import { chatFrames } from './frames.js';
import { messageFrame } from './post.js';
import { chatRoutes } from './routes.js';

export const chat = { routes: chatRoutes, frames: chatFrames, outgoingFrames: { 'message.send': messageFrame } };
