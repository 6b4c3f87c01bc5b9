// Pages share one scrolling area, which would otherwise stay where the last one left it.
function startAtTop(page) {
  page?.closest("main").scrollTo(0, 0);
}

/** A page: its heading, its main `actions`, then its content. */
export const Page = ({ title, actions, children }) => (
  <div className="page stack" ref={startAtTop}>
    <div className="heading">
      <h1>{title}</h1>
      <div className="row">{actions}</div>
    </div>
    {children}
  </div>
);

/** A bordered block with a heading. */
export const Panel = ({ title, actions, className = "", children }) => (
  <section className={`panel stack ${className}`}>
    <div className="heading">
      <h2>{title}</h2>
      {actions && <div className="row">{actions}</div>}
    </div>
    {children}
  </section>
);

/** Labelled values, from `[label, value]` pairs. An unknown value shows as a dash. */
export const Facts = ({ items }) => (
  <dl className="facts">
    {items.filter(Boolean).map(([label, value]) => (
      <div key={label}>
        <dt>{label}</dt>
        <dd>{value === 0 ? value : value || "—"}</dd>
      </div>
    ))}
  </dl>
);
