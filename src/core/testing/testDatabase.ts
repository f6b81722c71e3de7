import { openNodeSqlite } from '../../../tools/node/nodeSqlite';
import { openDatabase } from '../db/openDatabase';

export const openTestDatabase = (file?: string) => openDatabase(openNodeSqlite(file));
