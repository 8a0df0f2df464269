import fc from "fast-check";
import { formatLength } from "./length";
import { createLengthField } from "./lengthField";

const metricField = createLengthField("m");

test.each(["3.2", "3,2 m", "320 cm", "3200mm", "3,200 mm", "3 200 mm", "３．２米", "3.2 Metres "])(
  "%j is 3.2 m",
  (text) => {
    expect(metricField.parse(text)).toBeCloseTo(3.2, 6);
  },
);

test.each([`10' 6"`, "10’6”", "10'-6\"", "10 ft 6 in", "10'6", "10.5 ft", '126"', `10' 5 2/2"`])(
  "%j is 10 feet 6 inches",
  (text) => {
    expect(metricField.parse(text)).toBeCloseTo(3.2004, 6);
  },
);

test.each(["3m20", "3 m 20 cm", "3米20"])("%j is read as metres and centimetres", (text) => {
  expect(metricField.parse(text)).toBeCloseTo(3.2, 6);
});

test("a fraction character is not joined to the whole inches", () => {
  expect(metricField.parse(`2' 6½"`)).toBeCloseTo(0.7747, 6);
});

test("a number with no unit uses defaultUnit", () => {
  expect(createLengthField("ft").parse("10")).toBeCloseTo(3.048, 6);
});

test("a large number with no unit asks for the unit", () => {
  expect(() => metricField.parse("320")).toThrow("320 cm");
});

test.each(["", "0", "-3", "3 kg", "3.2.1", "900 m", "3 m 5"])("%j is rejected", (text) => {
  expect(metricField.safeParse(text).success).toBe(false);
});

test.each(["m", "ft"])("parses the output of formatLength in %s to half an inch", (unit) => {
  fc.assert(
    fc.property(fc.double({ min: 0.1, max: 400, noNaN: true }), (lengthM) => {
      const parsedM = createLengthField(unit).parse(formatLength(lengthM, unit));
      expect(Math.abs(parsedM - lengthM)).toBeLessThanOrEqual(0.0128);
    }),
  );
});
