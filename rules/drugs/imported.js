// Written by `npm run drugs:import`: [barcode, name, ATC code, ingredient] for each official product.
export default [];
