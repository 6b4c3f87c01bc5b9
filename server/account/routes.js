export default async function accountRoutes() {}
