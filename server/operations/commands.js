export default function operationsCommands(program, context) {
  program
    .command("serve")
    .description("serve the API, the web app and the console")
    .action(async () => {
      const config = context.config();
      // Loaded here, so that the other commands start quickly.
      const { serve } = await import("./serve.js");
      await serve(config, context.print);
    });
}
