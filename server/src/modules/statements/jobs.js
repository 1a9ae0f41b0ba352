import { sendStatementEmail } from './service.js';

export const tasks = { sendStatementEmail };
