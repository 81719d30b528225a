import { dropDatabase } from '../../dev/databases';

export default async function dropTemplateDatabase() {
    await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
