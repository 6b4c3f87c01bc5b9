export default function weatherCommands(program, context) {
  program
    .command("weather")
    .description("look after the weather module")
    .command("check")
    .description(
      "download a sample of NOAA's live files and report what was decoded",
    )
    .action(async () => {
      const { checkNoaa } = await import("./check.js");
      const { noaaSource } = await import("./source.js");
      await checkNoaa(noaaSource(context.config()), context.print);
    });
}
