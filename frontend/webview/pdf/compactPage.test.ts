import { PDFDocument, PDFName, type PDFPage } from "@cantoo/pdf-lib";
import { compactPage } from "./compactPage";

const TWO_STROKES = "0 0 m 1 1 l S 2 2 m 3 3 l S";
const ONE_STROKE = "0 0 m 1 1 l 2 2 m 3 3 l S";

function setContent({ node }: PDFPage, content: string) {
  node.set(PDFName.Contents, node.context.register(node.context.stream(content)));
}

async function createPdf(pageContents: string[]) {
  const pdf = await PDFDocument.create();
  for (const content of pageContents) setContent(pdf.addPage(), content);
  return pdf;
}

const toText = (bytes: Uint8Array) => Buffer.from(bytes).toString();

test("joins the strokes of the requested page only", async () => {
  const pdf = await createPdf([`1 w ${TWO_STROKES}`, `2 w ${TWO_STROKES}`]);

  const bytes = await compactPage(await pdf.save(), 2);

  expect(toText(bytes).match(/\d w .* S/g)).toEqual([`1 w ${TWO_STROKES}`, `2 w ${ONE_STROKE}`]);
});

test("joins the strokes of a form inside a form", async () => {
  const pdf = await createPdf(["/Outer Do"]);
  const { context } = pdf;
  const inner = context.register(context.stream(TWO_STROKES, { Subtype: "Form" }));
  const outer = context.stream("/Inner Do", {
    Subtype: "Form",
    Resources: { XObject: { Inner: inner } },
  });
  pdf.getPage(0).node.setXObject(PDFName.of("Outer"), context.register(outer));

  const bytes = await compactPage(await pdf.save(), 1);

  expect(toText(bytes).match(/0 0 m .* S/g)).toEqual([ONE_STROKE]);
});
