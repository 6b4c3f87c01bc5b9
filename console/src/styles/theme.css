/* Every colour of the console, as light-dark(light, dark). Red is for emergencies alone.
   The --brand colours are the insurer's, which shell/insurer.js sets. */
:root {
  --header: var(--brand-header);
  --on-header: #ffffff;
  --ground: light-dark(#eef3f8, #0c141d);
  --surface: light-dark(#ffffff, #15202c);
  --hover: light-dark(#f3f7fb, #1c2a39);
  --line: light-dark(#d0dae5, #2c3c4e);
  --outline: light-dark(#74869a, #6f859c);
  --text: light-dark(#12263c, #e6edf5);
  --muted: light-dark(#4b5f75, #a5b5c6);

  --primary: var(--brand-text);
  --on-primary: light-dark(#ffffff, #0c141d);
  --primary-soft: var(--brand-soft);
  --success: light-dark(#145c33, #86dba5);
  --success-soft: light-dark(#dff3e6, #133523);
  --warning: light-dark(#6e4200, #ffd27a);
  --warning-soft: light-dark(#fff0cc, #3b2c0b);
  --error: light-dark(#8f3400, #ffb98f);
  --error-soft: light-dark(#ffeadc, #40230f);
  --emergency: #c1121f;
  --on-emergency: #ffffff;
  --emergency-soft: light-dark(#fdecec, #301a21);
  --danger: light-dark(#b3101c, #ff9a9f);
  --danger-mark: light-dark(#c1121f, #ff4550);
  --attention: #ffc83d;
  --on-attention: #2b1d00;
  --selected: color-mix(in srgb, var(--primary) 16%, var(--surface));
  --private: light-dark(#fdf8e1, #27261a);
  --private-line: light-dark(#e3d9a8, #48452c);
  --live: #6ee7a0;

  --backdrop: rgb(6 18 32 / 55%);
  --sea: light-dark(#d5e7f4, #10283c);
  --radius: 6px;
}

[data-theme="light"] {
  color-scheme: light;
}
[data-theme="dark"] {
  color-scheme: dark;
}

[data-tone] {
  color: var(--muted);
  background: var(--ground);
}
[data-tone="info"] {
  color: var(--primary);
  background: var(--primary-soft);
}
[data-tone="success"] {
  color: var(--success);
  background: var(--success-soft);
}
[data-tone="warning"] {
  color: var(--warning);
  background: var(--warning-soft);
}
[data-tone="attention"] {
  color: var(--on-attention);
  background: var(--attention);
}
[data-tone="error"] {
  color: var(--error);
  background: var(--error-soft);
}
[data-tone="emergency"] {
  color: var(--on-emergency);
  background: var(--emergency);
}
