.lock-screen:not([open]) {
  display: none;
}
.lock-screen[open] {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 12px 12px 12vh;
  border: 0;
  border-radius: 0;
  outline: 0;
  background: linear-gradient(#0f2058, #27429a 55%, #c8694f);
  color: #fff;
  font:
    700 13px "Segoe UI",
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.lock-screen .success {
  color: #30d158;
}
.lock-screen .danger {
  color: #ff6961;
}
.lock-screen .trailing {
  text-align: right;
}
.lock-screen .trailing .activity-heading {
  flex-direction: row-reverse;
}
.activity-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.activity-island {
  align-self: center;
  width: 220px;
  height: 37px;
  padding: 0 12px 0 8px;
  border-radius: 19px;
  background: #000;
}
.activity-banner {
  display: grid;
  gap: 9px;
  padding: 14px;
  border-radius: 22px;
  background: #0b0d1a;
}
.activity-heading {
  display: flex;
  gap: 5px;
  font-size: 18px;
  letter-spacing: -0.4px;
}
.activity-note {
  color: #a6a6ad;
  font-size: 12px;
  font-weight: 500;
}
.activity-plane {
  color: #409cff;
  font-size: 18px;
}
.activity-gate {
  padding: 3px 7px;
  border-radius: 7px;
  background: #ffb021;
  color: #000;
  font-size: 15px;
}
.activity-track {
  border-radius: 3px;
  background: #444448;
}
.activity-flown {
  height: 5px;
  border-radius: 3px;
  background: #409cff;
}
