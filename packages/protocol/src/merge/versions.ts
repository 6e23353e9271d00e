/** Two concurrent edits of one value, in the order of their times, and the value that both were made on. */
export interface Versions<Value> {
  base: Value;
  earlier: Value;
  later: Value;
}
