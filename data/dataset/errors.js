/** An invalid cell. `message` states the fix; the reader adds the file, line, column and value. */
export class CellError extends Error {}

/** Invalid input to the build. `problems` holds one complete message per fault. */
export class InputError extends Error {
  constructor(problems) {
    super(problems.join('\n'));
    this.problems = problems;
  }
}
