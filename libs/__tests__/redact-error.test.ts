import { redactError } from "../redact-error";

describe("redactError", () => {
  it("removes a multi-line message from the message and the stack", () => {
    const redactedError = redactError(new Error("sam@example.com\n    at Casa do Miradouro"));

    expect(`${redactedError.message} ${redactedError.stack}`).not.toMatch(/sam@|Miradouro/);
  });

  it("keeps the error name and the stack frames", () => {
    const redactedError = redactError(new TypeError("K7Q2PL"));

    expect(redactedError.stack).toMatch(/^TypeError\n\s+at .*redact-error\.test/);
  });

  it("reports only the type of a thrown value that is not an Error", () => {
    expect(redactError("K7Q2PL").message).toBe("A value of type string was thrown");
  });
});
