import { useColors } from '@/ui';

/** Gives the browser's text, inputs and switches the look that they have on a phone. */
export function PreviewStylesheet() {
  const colors = useColors();
  return (
    <style>{`
      body [dir='auto'], body input, body textarea { font-family: Inter, system-ui, sans-serif; }
      body input, body textarea { outline: none; caret-color: ${colors.accent}; }
      body textarea { field-sizing: content; }
      /* A covered screen keeps its size, as on a phone. At zero height a list renders every row. */
      div[style*='display: none'] { display: flex !important; visibility: hidden; }
      body * { scrollbar-width: none; }
      div:has(> input[role='switch']) {
        width: 51px !important; height: 31px !important; border-radius: 16px;
        background: ${colors.fill}; transition: background 150ms;
      }
      div:has(> input[role='switch']) > div { display: none; }
      div:has(> input[role='switch'])::before {
        content: ''; width: 27px; height: 27px; margin: 2px; border-radius: 50%;
        background: ${colors.onColor}; box-shadow: 0 1px 3px rgba(0, 0, 0, 0.25);
        transition: translate 150ms;
      }
      div:has(> input[role='switch']:checked) { background: ${colors.switchTrack}; }
      div:has(> input[role='switch']:checked)::before { translate: 20px; }
      div:has(> input[role='switch']:disabled) { opacity: 0.5; }
    `}</style>
  );
}
