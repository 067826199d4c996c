dialog {
  box-sizing: border-box;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  width: 300px;
  padding: 20px 14px 14px;
  border: 0;
  border-radius: 32px;
  background: #fff;
  color: #000;
  font-family: "Segoe UI", sans-serif;
}

dialog::backdrop {
  background: rgb(0 0 0 / 35%);
}

dialog h2,
dialog p {
  grid-column: span 2;
  margin: 0 10px;
  font-size: 17px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

dialog p {
  margin-bottom: 10px;
  font-size: 15px;
  font-weight: 400;
  line-height: 20px;
}

dialog button {
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  outline: 0;
  background: rgb(120 120 128 / 12%);
  color: inherit;
  font:
    500 16px "Segoe UI",
    sans-serif;
}

dialog .destructive {
  color: #c40013;
}

dialog .preferred {
  background: #0062cc;
  color: #fff;
}

dialog.dark {
  background: #242426;
  color: #fff;
}

dialog.dark .destructive {
  color: #ff7a73;
}
