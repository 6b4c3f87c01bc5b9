export default async function directoryRoutes() {}
