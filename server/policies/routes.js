export default async function policiesRoutes() {}
