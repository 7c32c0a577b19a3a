export const allRows = async (ctx, query) => (await query.execute(ctx.db)).rows;

export const firstRow = async (ctx, query) => (await query.execute(ctx.db)).rows[0];
