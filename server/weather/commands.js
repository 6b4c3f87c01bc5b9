export default function weatherCommands() {}
