/** The server's answer to a socket event. An `error` has the same fields as an HTTP refusal. */
export type Acknowledgement<Data> =
  { data: Data } | { error: { code: string; message: string } };
