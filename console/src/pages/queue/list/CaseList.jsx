import { useEffect, useRef, useState } from "react";

import { useSteadyRows } from "../../../parts/index.js";
import { CaseRow } from "./CaseRow.jsx";

// Rows are drawn as they are scrolled to, so that a long queue costs no more than a short one.
const ROWS_AT_A_TIME = 40;

function moveFocus(event) {
  const links = [
    ...event.currentTarget.querySelectorAll("li:not([inert]) > a"),
  ];
  const here = links.indexOf(event.target);
  const target = {
    ArrowDown: here + 1,
    ArrowUp: here - 1,
    Home: 0,
    End: links.length - 1,
  }[event.key];
  if (target === undefined) return;
  event.preventDefault();
  links[target]?.focus();
}

/** Cases as rows. The list is one stop for Tab, and the arrows move within it. */
export function CaseList({ cases, openId, empty, footer }) {
  const [drawn, setDrawn] = useState(ROWS_AT_A_TIME);
  const { rows, hasLeft, listProps } = useSteadyRows(cases.slice(0, drawn));
  const tabStop = rows.find(({ id }) => id === openId) ?? rows[0];

  const end = useRef(null);
  const hasMore = drawn < cases.length;
  useEffect(() => {
    if (!hasMore) return undefined;
    const observer = new IntersectionObserver(([{ isIntersecting }]) => {
      if (isIntersecting) setDrawn(drawn + ROWS_AT_A_TIME);
    });
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [drawn, hasMore]);

  return (
    <div className="queue-list">
      {rows.length === 0 && empty}
      <ul onKeyDown={moveFocus} {...listProps}>
        {rows.map((row) => (
          <CaseRow
            key={row.id}
            row={row}
            isOpen={row.id === openId}
            isTabStop={row === tabStop}
            hasLeft={hasLeft(row)}
          />
        ))}
      </ul>
      {hasMore ? <div ref={end} className="queue-end" /> : footer}
    </div>
  );
}
