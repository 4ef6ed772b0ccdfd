export interface Lesson {
  id: string;
  title: string;
  /** One line for the lesson's card. */
  summary: string;
  /** Markdown. An image's address is one of the names in `images`, and its text is its caption. */
  body: string;
  /** Names of bundled pictures. The first is on the card. */
  images: string[];
}
