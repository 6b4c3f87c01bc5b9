export default function directoryCommands() {}
