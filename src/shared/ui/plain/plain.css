/* React Native's defaults. :where() has no weight, so any style given in the code wins. */

:where(.box, .words) {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  border: 0 solid;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  min-width: 0;
  min-height: 0;
}

:where(.words) {
  font-weight: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.words .words) {
  white-space: inherit;
}

:where(.one-line, .clamped) {
  max-width: 100%;
  text-overflow: ellipsis;
}

:where(.one-line) {
  overflow: hidden;
  white-space: nowrap;
}

:where(.clamped) {
  /* With `hidden`, a flex column would squeeze whole lines out. */
  overflow: clip;
  display: -webkit-box;
  -webkit-box-orient: vertical;
}
