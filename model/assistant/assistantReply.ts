/** A screen that holds the figure, with the text of the row that opens it. */
export interface ScreenLink {
  type: 'screen';
  id: string;
  title: string;
  subtitle: string;
  amountCents: number;
  target: { screen: 'OwedToYou' | 'YouOwe' } | { screen: 'Tax'; year: number };
}

/** The app displays a linked entry or show from its own store. */
export type AnswerLink =
  { type: 'moneyEntry' | 'show'; id: string } | ScreenLink;

export interface Answer {
  /** What was understood: "Tips at Blue Room in 2026". */
  title: string;
  figure: string;
  /** What the figure includes or leaves out. */
  notes: string[];
  links: AnswerLink[];
}

/** The body of a response from `POST /assistant`. */
export type AssistantReply =
  | (Answer & {
      status: 'answered';
      /** How many further records count toward the figure and are not in `links`. */
      omittedLinkCount: number;
    })
  | { status: 'refused'; title: string; detail: string };
