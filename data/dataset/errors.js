/** An invalid cell. `message` states the fix; the reader adds the file, line, column and value. */
export class CellError extends Error {}

/** Invalid input to the build. `errorMessages` holds one complete message per error. */
export class InputError extends Error {
  constructor(errorMessages) {
    super(errorMessages.join('\n'));
    this.errorMessages = errorMessages;
  }
}
