import assert from "node:assert/strict";
import { test } from "node:test";
import { ADVICE_GROUPS } from "#core/advice/index.js";
import { startTestApp } from "../testing/testApp.js";

test("anyone gets four or more articles a group, in both languages, and then a 304", async (t) => {
  const { call } = await startTestApp(t);
  const { body, headers } = await call("GET", "/advice");

  for (const group of ADVICE_GROUPS) {
    assert.ok(body.items.filter((item) => item.group === group).length >= 4);
  }
  const outline = (markdown) => markdown.match(/^(##|\d\.|-|>) /gm);
  for (const { id, titles, bodies, bodyMarkdown } of body.items) {
    assert.ok(titles.fr && titles.en && bodyMarkdown, id);
    assert.deepEqual(outline(bodies.fr), outline(bodies.en), id);
  }
  const again = await call("GET", "/advice", {
    headers: { "if-none-match": headers.etag },
  });
  assert.equal(again.status, 304);
});
