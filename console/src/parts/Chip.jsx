/** A state in a word or two. `tone` is "neutral", "info", "success", "warning" or "emergency". */
export const Chip = ({ tone = "neutral", ...rest }) => (
  <span className="chip" data-tone={tone} {...rest} />
);

/** A choice between a few views of one list. `options` are `{ value, label, count? }`. */
export function Tabs({ label, options, value, onChange }) {
  return (
    <div className="tabs" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count > 0 && <span className="count"> {option.count}</span>}
        </button>
      ))}
    </div>
  );
}
