import Screen from "~/containers/Screen";

export default function Help() {
  return <Screen />;
}
