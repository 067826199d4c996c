import { render, screen } from "@testing-library/react-native";

import { ListRow } from "../list-row";

const EMAIL = "alexandra.konstantinopoulou@travel.example";

it.each([
  ["a row's title", <ListRow key="title" title={EMAIL} isTitleSingleLine />],
  [
    "a row's subtitle",
    <ListRow key="subtitle" title="Sam" subtitle={EMAIL} isSubtitleSingleLine />,
  ],
])("truncates %s in the middle", (_, row) => {
  render(row);

  expect(screen.getByText(EMAIL).props).toMatchObject({
    numberOfLines: 1,
    ellipsizeMode: "middle",
  });
});
