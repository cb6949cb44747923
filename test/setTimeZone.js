module.exports = () => {
  process.env.TZ = 'America/Mexico_City';
};
