import { wordAlert } from './alertWording.js';

/**
 * As `wordAlert`, for a place that shows the title above the body. A body stands alone in a text
 * message, so it may open with the title's words, which are left out here.
 */
export const wordUnderTitle = (alert, reader) => {
  const { title, body } = wordAlert(alert, reader);
  const rest = body.startsWith(title) && body.slice(title.length).match(/^[.,]? (.)([^]*)/);
  return { title, body: rest ? rest[1].toUpperCase() + rest[2] : body };
};
