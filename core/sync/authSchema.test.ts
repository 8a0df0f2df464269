import { codeSchema, emailSchema } from "./authSchema";

test.each([" Me@Example.com ", "ｍｅ＠ｅｘａｍｐｌｅ。ｃｏｍ", "me@example.com\u200b\n"])(
  "%j is the same address",
  (text) => expect(emailSchema.parse(text)).toBe("me@example.com"),
);

test.each(["it's.me+home@mail.example.co.uk", "me@example.xn--fiqs8s"])("%j is accepted", (text) =>
  expect(emailSchema.parse(text)).toBe(text),
);

test.each(["", "me", "me@example", "a@example.com,b@example.com", "me@example.com\r\nBcc: x"])(
  "%j is refused with one message",
  (text) => expect(emailSchema.safeParse(text).error.issues).toHaveLength(1),
);

test.each(["0123 4567", "0123-4567", "０１２３４５６７", "01234567 is your Roomrose code"])(
  "%j is the same code",
  (text) => expect(codeSchema.parse(text)).toBe("01234567"),
);

test.each(["", "0123456", "012345678"])("%j is not a code", (text) =>
  expect(codeSchema.safeParse(text).success).toBe(false),
);
