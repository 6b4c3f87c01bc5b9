export default function policiesCommands() {}
